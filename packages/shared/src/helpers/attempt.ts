// Keeps one failing device from silencing the others.

/** Runs a device call and says whether it worked. */
export function attempt(call: () => void): boolean {
  try {
    call();
    return true;
  } catch {
    return false;
  }
}
