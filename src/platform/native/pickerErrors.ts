import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The document picker and its save dialog reject when the user closes them. */
export function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}
