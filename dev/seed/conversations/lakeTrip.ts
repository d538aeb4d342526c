import type { GroupScript } from '../script';

export const lakeTrip: GroupScript = {
  settings: {
    name: 'Lake Trip',
    postingPolicy: 'selected',
    allowedMedia: ['photo', 'video'],
    retentionDays: 90,
  },
  members: {
    rosa: { canPost: true, canDownload: true },
    theo: { canPost: true },
    victor: { canPost: true },
    maya: {},
    daniel: {},
  },
  mutedBy: ['elena', 'rosa'],
  exchanges: [
    {
      daysAgo: 31,
      time: '19:20',
      lines: [
        [
          'rosa',
          'The cabin is booked! Friday to Monday.',
          { file: 'cabin.jpg', reactions: { '❤️': ['maya', 'elena'], '👍': ['daniel'] } },
        ],
        ['victor', 'I can take three people and the canoe'],
        ['theo', 'I call the seat that isn’t under the canoe', { replyToIndex: 1 }],
        [
          'elena',
          'Leaving at 8 sharp. Theo, for you that means 7.',
          { reactions: { '😂': ['rosa', 'victor'] } },
        ],
      ],
    },
    {
      daysAgo: 18,
      time: '16:45',
      lines: [
        [
          'victor',
          'Thanks for having me along, all. Best send-off I could ask for before the move.',
          { reactions: { '❤️': ['rosa', 'elena', 'theo'], '😢': ['maya'] } },
        ],
        ['rosa', 'The walk on the last morning', { file: 'hills.jpg' }],
        ['theo', 'Same time next year?'],
      ],
    },
    {
      daysAgo: 13,
      time: '10:10',
      lines: [
        ['elena', 'It comes to 64 each, with petrol'],
        ['rosa', 'Sent!'],
        ['theo', 'What are your bank details again?', { deletedBy: 'theo' }],
      ],
    },
  ],
};
