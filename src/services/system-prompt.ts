let openPromptCount = 0;

/**
 * Marks `action` as system UI that the app opened: a picker, a permission or biometric prompt,
 * or the share sheet. These move the app to the background, which must not engage the app lock.
 */
export async function runSystemPrompt<Result>(action: () => Promise<Result>): Promise<Result> {
  openPromptCount += 1;
  try {
    return await action();
  } finally {
    openPromptCount -= 1;
  }
}

export function isSystemPromptOpen(): boolean {
  return openPromptCount > 0;
}
