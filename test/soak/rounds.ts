/** A loop's round numbers: a few under `npm run test:postgres`, and all under `npm run test:soak`. */
export const rounds = (few: number, all: number): number[] => [
  ...Array(process.env.SOAK ? all : few).keys(),
];
