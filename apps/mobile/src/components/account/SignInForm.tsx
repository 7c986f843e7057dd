export function SignInForm(_props: { onDone: () => void }) {
  return null;
}
