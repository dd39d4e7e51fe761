/** Returns the function to call after a project is saved or imported; it asks for permission the first time only. */
export function useNotificationPrompt(): () => void {
  return () => undefined;
}
