export type PaidServices = object;
