import type { GroupScript } from '../script';

export const familyNews: GroupScript = {
  settings: { name: 'Family News', postingPolicy: 'admins' },
  members: {
    rosa: { canDownload: true },
    theo: { canDownload: true },
    maya: {},
    daniel: {},
    sofia: { canDownload: true },
    carmen: {},
    luis: {},
  },
  exchanges: [
    {
      daysAgo: 34,
      time: '18:40',
      lines: [
        [
          'elena',
          'This group is for announcements, so they don’t get lost under the cat photos. Only I can post here, but you can all react.',
          { reactions: { '👍': ['sofia', 'theo', 'luis'] } },
        ],
      ],
    },
    {
      daysAgo: 22,
      time: '9:30',
      lines: [
        [
          'elena',
          'Daniel starts at the boatyard on Monday. Congratulations!',
          { reactions: { '❤️': ['sofia', 'carmen', 'rosa', 'maya'], '👍': ['luis'] } },
        ],
      ],
    },
    {
      daysAgo: 11,
      time: '19:00',
      lines: [
        [
          'elena',
          'The votes are in: this year’s reunion is at the lake house, on the last weekend of the school holidays.',
          { file: 'cabin.jpg', reactions: { '❤️': ['carmen', 'rosa'], '👍': ['theo', 'daniel'] } },
        ],
      ],
    },
    {
      daysAgo: 5,
      time: '18:40',
      lines: [
        [
          'elena',
          'Here’s who sleeps where and who brings what. Tell me by Sunday if anything is wrong.',
        ],
        ['elena', '', { file: 'Reunion plan.pdf', reactions: { '🙏': ['sofia', 'carmen'] } }],
      ],
    },
  ],
};
