import type { GroupScript } from '../script';

export const sundayFamily: GroupScript = {
  settings: { name: 'Sunday Family', retentionDays: 30 },
  members: {
    rosa: { canDownload: true },
    theo: {},
    maya: {},
    daniel: {},
    sofia: { canDownload: true },
    carmen: { canDownload: true },
    luis: {},
  },
  exchanges: [
    {
      daysAgo: 34,
      time: '18:20',
      lines: [
        [
          'elena',
          'Welcome, everyone! This one is just ours. No ads, no strangers.',
          { reactions: { '❤️': ['rosa', 'sofia', 'carmen'] } },
        ],
        ['carmen', 'Hello this is Grandma. Can you all see this'],
        ['theo', 'Loud and clear, Grandma'],
        [
          'luis',
          'I am also here. I am sitting next to her.',
          { reactions: { '😂': ['maya', 'theo', 'daniel', 'rosa'] } },
        ],
        ['maya', 'Already my favourite chat'],
      ],
    },
    {
      daysAgo: 27,
      time: '11:05',
      lines: [
        [
          'carmen',
          'The lemon tree has outdone itself',
          { file: 'lemons.jpg', reactions: { '😮': ['daniel'], '❤️': ['elena', 'sofia'] } },
        ],
        ['sofia', 'Save me a bag, Mamá. I’ll make the tart.'],
        ['daniel', 'I can drive up for tart', { replyToIndex: 1 }],
        ['sofia', 'Four hours for tart, but not for helping me move the sofa'],
        ['daniel', 'Correct', { reactions: { '😂': ['maya', 'theo'] } }],
      ],
    },
    {
      daysAgo: 21,
      time: '19:30',
      lines: [
        ['rosa', 'Did anyone pick up a green scarf after lunch?'],
        ['luis', 'It is on the hook by the door. The cat has been informed that it is not hers.'],
        ['rosa', 'Thank you Grandpa 🙏'],
        [
          'carmen',
          'She did not listen',
          {
            file: 'cat.jpg',
            replyToIndex: 1,
            reactions: { '😂': ['rosa', 'elena'], '❤️': ['maya'] },
          },
        ],
      ],
    },
    {
      daysAgo: 14,
      time: '8:45',
      lines: [
        ['elena', 'Grandpa’s check-up is at 10. I’m driving him.'],
        ['sofia', 'Ask about the new tablets, he says they make him sleepy'],
        ['luis', 'It is the afternoon television that makes me sleepy.', { replyToIndex: 1 }],
      ],
    },
    {
      daysAgo: 14,
      time: '11:50',
      lines: [
        [
          'elena',
          'All good! Blood pressure is down and the doctor says to keep up the walks.',
          { reactions: { '🙏': ['sofia', 'carmen'], '❤️': ['rosa', 'maya', 'theo'] } },
        ],
        ['theo', 'Great news'],
      ],
    },
    {
      daysAgo: 8,
      time: '17:10',
      lines: [
        [
          'maya',
          'I PASSED MY DRIVING TEST',
          { reactions: { '❤️': ['sofia', 'carmen', 'elena', 'rosa'], '😮': ['daniel'] } },
        ],
        ['sofia', 'So proud of you!!'],
        ['daniel', 'Thoughts are with the people of Lyon'],
        [
          'maya',
          'Third time, Daniel. You needed four.',
          { replyToIndex: 2, reactions: { '😂': ['theo', 'rosa', 'luis'] } },
        ],
        ['carmen', 'Well done cariño. You can take me to the market'],
      ],
    },
    {
      daysAgo: 4,
      time: '18:15',
      lines: [
        ['theo', 'Grandma, how long does the rice go in for? Asking for a pan that is already on'],
        [
          'carmen',
          'Eighteen minutes and do not stir it. Then take it off the heat, cover it with a clean towel and leave it alone for five more. The leaving it alone is the recipe.',
        ],
        ['theo', 'I stirred it'],
        [
          'carmen',
          'Then you have made soup',
          { reactions: { '😂': ['elena', 'rosa', 'maya', 'sofia'] } },
        ],
      ],
    },
    {
      daysAgo: 1,
      time: '17:30',
      lines: [
        [
          'sofia',
          'We went up to see the balloons this morning',
          { file: 'balloons.jpg', reactions: { '😮': ['theo', 'carmen'] } },
        ],
        [
          'maya',
          'Worth the 5 am alarm',
          { file: 'balloons-rising.mp4', reactions: { '❤️': ['rosa'] } },
        ],
        ['elena', 'I’ve invited Jonas, so be nice when he turns up'],
        ['theo', 'We’re always nice'],
      ],
    },
    {
      minutesAgo: 48,
      lines: [
        [
          'rosa',
          'The lake last night',
          {
            file: 'lake.jpg',
            reactions: { '❤️': ['elena', 'sofia', 'carmen', 'maya'], '😮': ['daniel'] },
          },
        ],
        ['elena', 'Beautiful! Is that Dad in the boat?', { replyToIndex: 0 }],
        ['theo', 'It is. He caught exactly nothing 😄'],
      ],
    },
    {
      minutesAgo: 20,
      lines: [
        [
          'elena',
          'Lunch at ours, 12?',
          { editedText: 'Lunch at ours, 1 pm?', reactions: { '👍': ['sofia', 'luis'] } },
        ],
        ['maya', '', { file: 'cake.jpg', openedOnceBy: ['sofia'] }],
        ['carmen', 'We will be there. Your grandfather is already wearing his coat'],
        ['theo', 'I’ll bring the bread'],
      ],
    },
  ],
};
