export const reminders = {
  body_one: 'No visit for a day or more. Tap to see the list.',
  body_other: 'No visit for {{count}} days or more. Tap to see the list.',
  channelName: 'Visit reminders',
};
