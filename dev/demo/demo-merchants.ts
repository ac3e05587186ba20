/** An invented merchant that the demo user pays on a share of days, between `minCents` and `maxCents`. */
export type DemoMerchant = {
  name: string;
  mcc: string;
  dailyProbability: number;
  minCents: number;
  maxCents: number;
};

function defineMerchant(
  name: string,
  mcc: string,
  dailyProbability: number,
  [minUsd, maxUsd]: [number, number],
): DemoMerchant {
  return { name, mcc, dailyProbability, minCents: minUsd * 100, maxCents: maxUsd * 100 };
}

export const HOME_MERCHANTS: DemoMerchant[] = [
  defineMerchant('Green Street Market', '5411', 0.22, [38, 124]),
  defineMerchant('Corner Noodle Bar', '5812', 0.12, [18, 66]),
  defineMerchant('Kettle & Crumb', '5814', 0.16, [4, 13]),
  defineMerchant('City Transit', '4111', 0.1, [3, 33]),
  defineMerchant('Lantern Cinema', '7832', 0.05, [14, 38]),
  defineMerchant('Margin Books', '5942', 0.05, [12, 58]),
  defineMerchant('Harbor Power & Light', '4900', 0.035, [72, 118]),
];

export const TRIP_MERCHANTS: DemoMerchant[] = [
  defineMerchant('Taberna do Miradouro', '5812', 0.9, [28, 84]),
  defineMerchant('Pastelaria São Brás', '5462', 0.6, [5, 14]),
  defineMerchant('Elétrico da Colina', '4111', 0.5, [3, 9]),
];
