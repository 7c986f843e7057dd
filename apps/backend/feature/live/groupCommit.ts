type Waiting<Call, Result> = {
  call: Call;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
};

type Options<Call> = { lanes: number; maxWeight: number; weightOf: (call: Call) => number };

/**
 * Lets the calls that arrive during one commit share the next. A lone call waits for nothing, and
 * no call resolves before its commit has. `commit` gives one result for each call, in order.
 */
export function groupCommit<Call, Result>(
  commit: (calls: Call[]) => Promise<Result[]>,
  { lanes, maxWeight, weightOf }: Options<Call>,
): (call: Call) => Promise<Result> {
  const waiting: Waiting<Call, Result>[] = [];
  let busyLanes = 0;

  function takeGroup() {
    let count = 0;
    let weight = 0;
    for (const { call } of waiting) {
      if (weight >= maxWeight) break;
      weight += weightOf(call);
      count++;
    }
    return waiting.splice(0, count);
  }

  async function runLane() {
    const group = takeGroup();
    try {
      const results = group.length > 0 ? await commit(group.map(({ call }) => call)) : [];
      for (const [index, result] of results.entries()) group[index]?.resolve(result);
    } catch (error) {
      for (const { reject } of group) reject(error);
    }
    busyLanes--;
    startLane();
  }

  function startLane() {
    if (waiting.length === 0 || busyLanes >= lanes) return;
    busyLanes++;
    // Requests that the event loop has already read join this group.
    setImmediate(runLane);
  }

  return (call) =>
    new Promise((resolve, reject) => {
      waiting.push({ call, resolve, reject });
      startLane();
    });
}
