export function FlyPage() {
  return null;
}
