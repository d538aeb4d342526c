export * from './contact';
export * from './invitationCode';
export * from './name';
export * from './normalizeInput';
