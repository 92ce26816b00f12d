// Each tab keeps its own value, so two windows can hold two accounts. A new tab starts from the last one written.
// An empty value marks a tab that signed out, so that reloading it does not pick up another window's account.

export async function readSecret(key: string): Promise<string | null> {
  const value = sessionStorage.getItem(key) ?? localStorage.getItem(key) ?? '';
  sessionStorage.setItem(key, value);
  return value || null;
}

export async function writeSecret(key: string, value: string): Promise<void> {
  sessionStorage.setItem(key, value);
  localStorage.setItem(key, value);
}

export async function clearSecret(key: string): Promise<void> {
  if (localStorage.getItem(key) === sessionStorage.getItem(key)) localStorage.removeItem(key);
  sessionStorage.setItem(key, '');
}
