type NumberArray =
  | Uint8Array
  | Uint16Array
  | Int32Array
  | Uint32Array
  | Float32Array
  | Float64Array;

const INITIAL_CAPACITY = 1024;

/** A typed array that grows on `push`. Its storage is outside the JavaScript heap. */
export class NumberList<Values extends NumberArray> {
  /** The storage; elements from `length` on are unused. `push` can replace it. */
  values: Values;
  length = 0;

  constructor(private readonly arrayType: new (length: number) => Values) {
    this.values = new arrayType(INITIAL_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.values.length) {
      const values = new this.arrayType(this.length * 2);
      values.set(this.values);
      this.values = values;
    }
    this.values[this.length++] = value;
  }

  /** Returns a view of the pushed values. */
  toArray(): Values {
    return this.values.subarray(0, this.length) as Values;
  }
}
