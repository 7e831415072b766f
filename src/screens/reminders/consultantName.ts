import { splitFullName } from '../../domain/personName';
import type { Reader } from '../../storage/database';
import { getProfile } from '../../storage/profileRepository';

export async function getConsultantFirstName(reader: Reader): Promise<string> {
  return splitFullName((await getProfile(reader)).displayName).firstName;
}
