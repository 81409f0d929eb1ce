export function countPassengers(passengers: readonly { count: number }[]): number {
  return passengers.reduce((total, passenger) => total + passenger.count, 0);
}
