/** Reduces Moodle's many error codes to the few cases that a caller handles differently. */
export type MoodleFault =
  | 'unreachable'
  | 'maintenance'
  | 'service_disabled'
  | 'invalid_response'
  | 'invalid_token'
  | 'too_large'
  | 'refused';

const FAULT_BY_ERROR_CODE: Record<string, MoodleFault> = {
  sitemaintenance: 'maintenance',
  upgraderunning: 'maintenance',
  dbconnectionfailed: 'unreachable',
  dmlreadexception: 'unreachable',
  accessexception: 'service_disabled',
  servicenotavailable: 'service_disabled',
  enablewsdescription: 'service_disabled',
  invalidtoken: 'invalid_token',
  fileoversized: 'too_large',
  upload_error_ini_size: 'too_large',
  userquotalimit: 'too_large',
};

/** Carries no request data, so it is safe to log. */
export class MoodleError extends Error {
  override readonly name = 'MoodleError';

  constructor(
    readonly fault: MoodleFault,
    /** Moodle's `errorcode`, or a description of the transport failure. */
    readonly detail: string
  ) {
    super(`Moodle call failed: ${fault} (${detail})`);
  }

  static fromErrorCode(errorCode: string): MoodleError {
    return new MoodleError(FAULT_BY_ERROR_CODE[errorCode] ?? 'refused', errorCode);
  }
}

export function hasFault(error: unknown, ...faults: MoodleFault[]): boolean {
  return error instanceof MoodleError && faults.includes(error.fault);
}

/** Resolves with null if Moodle refuses the call to this user. Other faults still reject. */
export async function catchRefusal<Result>(call: Promise<Result>): Promise<Result | null> {
  try {
    return await call;
  } catch (error) {
    if (hasFault(error, 'refused')) return null;
    throw error;
  }
}
