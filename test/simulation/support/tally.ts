/** Counts what happened, so that a run can show that it met the hard cases. */
export class Tally {
  counts: Record<string, number> = {};

  add(name: string, count = 1) {
    this.counts[name] = (this.counts[name] ?? 0) + count;
  }

  keepMost(name: string, count: number) {
    this.counts[name] = Math.max(this.counts[name] ?? 0, count);
  }

  print(heading: string) {
    const lines = Object.keys(this.counts)
      .sort()
      .map(name => `${String(this.counts[name]).padStart(9)}  ${name}`);
    process.stdout.write([heading, ...lines, ''].join('\n'));
  }
}
