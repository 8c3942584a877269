export interface AeadParameters {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes. Must never repeat under one key. */
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

export interface HkdfParameters {
  salt: Uint8Array;
  input: Uint8Array;
  info: Uint8Array;
  byteLength: number;
}

export interface Argon2Parameters {
  password: Uint8Array;
  salt: Uint8Array;
  memoryKib: number;
  iterations: number;
  parallelism: number;
  byteLength: number;
}

export interface Encapsulation {
  ciphertext: Uint8Array;
  sharedSecret: Uint8Array;
}

export interface SignatureScheme {
  getPublicKey(privateKey: Uint8Array): Uint8Array;
  sign(privateKey: Uint8Array, message: Uint8Array): Uint8Array;
  /** May throw when `publicKey` or `signature` has the wrong length. */
  verify(publicKey: Uint8Array, message: Uint8Array, signature: Uint8Array): boolean;
}

/**
 * The primitives of the cipher suite. Public keys are in raw format. A private key is a random
 * seed: 64 bytes for ML-KEM-1024 and 32 bytes for the other algorithms.
 */
export interface CryptoProvider {
  getRandomBytes(byteLength: number): Uint8Array;
  /** Returns a random version 4 UUID in lower case. */
  createUuid(): string;
  hashSha384(data: Uint8Array): Uint8Array;
  deriveHkdfSha384(parameters: HkdfParameters): Uint8Array;
  deriveArgon2id(parameters: Argon2Parameters): Promise<Uint8Array>;
  /** Returns the AES-256-GCM ciphertext followed by its 16-byte tag. */
  encryptAesGcm(parameters: AeadParameters, plaintext: Uint8Array): Uint8Array;
  /** Throws when the tag does not match. */
  decryptAesGcm(parameters: AeadParameters, ciphertext: Uint8Array): Uint8Array;
  x25519: {
    getPublicKey(privateKey: Uint8Array): Uint8Array;
    /** Throws when `publicKey` is a low-order point. */
    deriveSharedSecret(privateKey: Uint8Array, publicKey: Uint8Array): Uint8Array;
  };
  mlKem1024: {
    getPublicKey(privateKey: Uint8Array): Uint8Array;
    encapsulate(publicKey: Uint8Array): Encapsulation;
    decapsulate(privateKey: Uint8Array, ciphertext: Uint8Array): Uint8Array;
  };
  ed25519: SignatureScheme;
  mlDsa87: SignatureScheme;
}
