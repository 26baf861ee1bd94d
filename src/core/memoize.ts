/** Caches the results of `compute` by its integer argument for the lifetime of the returned function. */
export function memoizeByIndex<Value extends object | number | null>(
    compute: (index: number) => Value,
): (index: number) => Value {
    const cache = new Map<number, Value>();
    return (index) => {
        let value = cache.get(index);
        if (value === undefined) {
            value = compute(index);
            cache.set(index, value);
        }
        return value;
    };
}
