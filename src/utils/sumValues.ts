export const sumValues = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);
