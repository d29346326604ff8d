export function TransferHost() {
  return null;
}
