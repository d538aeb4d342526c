import type { GroupScript } from '../script';

export const cousins: GroupScript = {
  settings: { name: 'Cousins', retentionDays: 7 },
  members: {
    rosa: {},
    theo: { canDownload: true },
    maya: { canDownload: true },
    daniel: {},
    victor: {},
  },
  exchanges: [
    {
      daysAgo: 33,
      time: '21:10',
      lines: [
        ['daniel', 'So this is the one without parents?'],
        ['elena', 'This is the one without parents.'],
        ['maya', 'Finally', { reactions: { '😂': ['theo'] } }],
      ],
    },
    {
      daysAgo: 24,
      time: '20:00',
      lines: [
        ['theo', 'Board games at mine on Friday?'],
        ['rosa', 'Only if we don’t play the train one'],
        ['theo', 'You only hate it because you lose'],
        [
          'rosa',
          'Yes, that is how hating a game works',
          { replyToIndex: 2, reactions: { '😂': ['maya', 'daniel', 'elena'] } },
        ],
        ['daniel', 'I’ll get the 18:12. Can I have the sofa?'],
        ['theo', 'It’s yours'],
      ],
    },
    {
      daysAgo: 12,
      time: '18:02',
      lines: [
        [
          'theo',
          'View from the top. My legs have resigned.',
          { file: 'hills.jpg', reactions: { '😮': ['rosa'] } },
        ],
        ['maya', 'How far was it?'],
        ['theo', '19 km. It was meant to be 11 but Daniel knew a shortcut'],
        ['daniel', 'It was shorter in spirit'],
      ],
    },
    {
      daysAgo: 5,
      time: '13:15',
      lines: [
        ['daniel', 'The door code at Grandma’s is 4471 if anyone needs it', { deletedBy: 'elena' }],
        ['elena', 'Took that one down, Daniel. Let’s keep the door code out of the chat.'],
        ['daniel', 'Fair, sorry!', { reactions: { '👍': ['elena'] } }],
      ],
    },
    {
      daysAgo: 2,
      time: '19:05',
      lines: [
        ['elena', '', { file: 'cake.jpg', openedOnceBy: ['rosa', 'maya'] }],
        ['maya', 'He is going to cry'],
        ['daniel', '', { file: 'cat.jpg', openedOnceBy: ['elena', 'theo'] }],
        ['rosa', 'Who has the cabin key, by the way?'],
        ['theo', 'Me. I think. Let me get back to you', { replyToIndex: 3 }],
      ],
    },
    {
      minutesAgo: 95,
      lines: [
        ['maya', 'Wrong chat', { deletedBy: 'maya' }],
        ['maya', '', { file: 'lighthouse.jpg', reactions: { '❤️': ['daniel'] } }],
      ],
    },
  ],
};
