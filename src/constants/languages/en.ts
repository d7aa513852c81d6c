export const en = {
  appName: 'Goodthru',
  common: {cancel: 'Cancel', done: 'Done'},
  reminders: {channelName: 'Ticket reminders'},
};
