import type { GroupScript } from '../script';

export const birthday: GroupScript = {
  settings: { name: 'Grandpa’s Birthday', allowedMedia: ['photo'] },
  members: {
    rosa: { canDownload: true },
    theo: {},
    maya: {},
    sofia: { canDownload: true },
    carmen: {},
  },
  exchanges: [
    {
      daysAgo: 19,
      time: '20:15',
      lines: [
        ['elena', 'Grandpa turns 85 next month. He is not in this group, so plot freely.'],
        ['carmen', 'He says he wants no fuss'],
        [
          'sofia',
          'He said that at 80 and then gave a forty-minute speech',
          { replyToIndex: 1, reactions: { '😂': ['rosa', 'theo', 'carmen'] } },
        ],
        ['rosa', 'Medium fuss, then'],
      ],
    },
    {
      daysAgo: 10,
      time: '12:30',
      lines: [
        [
          'maya',
          'Present idea: a print of the lighthouse where he proposed',
          {
            file: 'lighthouse.jpg',
            reactions: { '❤️': ['elena', 'rosa', 'sofia'], '😢': ['carmen'] },
          },
        ],
        ['carmen', 'It rained the whole day and he dropped the ring twice'],
        ['theo', 'That’s the one. I’ll sort the frame.'],
        [
          'elena',
          'So far:\n• Print: Maya\n• Frame: Theo\n• Music: Rosa\n• Cake: me\n• Getting him there unsuspecting: Grandma',
          { reactions: { '👍': ['maya', 'theo', 'rosa'] } },
        ],
      ],
    },
    {
      daysAgo: 1,
      time: '15:10',
      lines: [
        ['sofia', 'Lemon or chocolate?'],
        ['carmen', 'Lemon. He only pretends to like chocolate for the children'],
        [
          'rosa',
          'Something like this?',
          { file: 'cake.jpg', reactions: { '😮': ['maya'], '❤️': ['sofia'] } },
        ],
        ['elena', 'Cake is ordered 🎂', { reactions: { '🙏': ['sofia'] } }],
      ],
    },
  ],
};
