type TokenKey = 'session' | 'unrevoked-tokens';

/** Holds serialised values that contain session tokens between launches. */
export interface TokenStorage {
  read(key: TokenKey): Promise<string | null>;
  write(key: TokenKey, value: string): Promise<void>;
  remove(key: TokenKey): Promise<void>;
}
