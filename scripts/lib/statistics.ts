export function computeMedian(values: number[]): number {
    return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)]!;
}

export function printTimings(label: string, durationsMs: number[]): void {
    const [median, maximum] = [computeMedian(durationsMs), Math.max(...durationsMs)].map((value) =>
        value.toFixed(1).padStart(7),
    );
    console.log(`${label.padEnd(36)} median ${median} ms   maximum ${maximum} ms`);
}
