export const taskIds = {
  lists: "tasks.lists",
  row: "tasks.row",
  import: "tasks.import",
  create: "tasks.create",
  scan: "import.scan",
  pickFile: "import.file",
  link: "import.link",
  loadLink: "import.load",
  error: "import.error",
  save: "task.save",
  edit: "task.edit",
  delete: "task.delete",
  fly: "task.fly",
  map: "task.map",
  mapNumber: "task.mapNumber",
  turnpoint: "task.turnpoint",
  active: "task.active",
  choice: "task.choice",
  noTask: "task.none",
  addTurnpoint: "form.addTurnpoint",
  field: (name: string) => `form.${name}`,
  finalGlideBanner: "finalGlide.banner",
};

export const hikeIds = {
  check: (name: string) => `hike.check.${name}`,
  resume: "hike.resume",
  start: "hike.start",
  turnpoint: "race.turnpoint",
  next: "race.next",
  resumeNow: "race.resume",
  confirm: "race.confirm",
  question: "course.question",
};

export const sessionIds = {
  touches: "session.touches",
  airtime: "session.airtime",
  end: "session.end",
};
