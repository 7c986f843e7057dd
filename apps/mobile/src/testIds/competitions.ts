export const competitionIds = {
  row: "competition.row",
  create: "competition.create",
  join: "competition.join",
  name: "competition.name",
  code: "competition.code",
  submit: "competition.submit",
  messenger: "competition.messenger",
  members: "competition.members",
  makeOrganiser: "competition.makeOrganiser",
  remove: "competition.remove",
  publish: "competition.publish",
  pickTask: "competition.pickTask",
  task: "competition.task",
  results: "competition.results",
  result: "competition.result",
  trackless: "competition.trackless",
  leave: "competition.leave",
};

export const messengerIds = {
  message: "messenger.message",
  offline: "messenger.offline",
  text: "messenger.text",
  send: "messenger.send",
  urgent: "messenger.urgent",
  location: "messenger.location",
  showOnMap: "messenger.showOnMap",
  sentPlace: "messenger.sentPlace",
  driverCard: "messenger.driverCard",
  vehicle: "messenger.vehicle",
  seats: "messenger.seats",
  reopen: "messenger.reopen",
  deadline: "messenger.deadline",
  post: "messenger.post",
};

export const guideIds = {
  list: (name: string) => `guide.${name}`,
  row: "guide.row",
  publish: "guide.publish",
};
