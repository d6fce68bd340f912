import * as v from 'valibot';

export const MAX_PROFILE_NAME_LENGTH = 30;
export const MAX_PARTICIPANT_NAME_LENGTH = 20;

/** Splits into code points after composition, so "ü" is one character in either encoding. */
function splitCharacters(text: string): string[] {
  return Array.from(text.normalize('NFC'));
}

function createNameSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check((name) => {
      const characterCount = splitCharacters(name).length;
      return characterCount >= 1 && characterCount <= maxLength;
    }, `name must have 1..${maxLength} characters`),
  );
}

export const profileNameSchema = createNameSchema(MAX_PROFILE_NAME_LENGTH);
export const participantNameSchema = createNameSchema(MAX_PARTICIPANT_NAME_LENGTH);

/** Two profile names are equal when their keys are equal. */
export function createNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

export function isNameTaken(name: string, takenNames: readonly string[]): boolean {
  return takenNames.map(createNameKey).includes(createNameKey(name));
}

/** Returns `name` if it is free, else the first free "name (n)" within the length limit. */
export function findFreeProfileName(name: string, takenNames: readonly string[]): string {
  const takenKeys = new Set(takenNames.map(createNameKey));
  const baseCharacters = splitCharacters(name.replace(/ \(\d{1,3}\)$/, ''));
  let candidate = name;
  for (let copyNumber = 2; takenKeys.has(createNameKey(candidate)); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    const baseName = baseCharacters.slice(0, MAX_PROFILE_NAME_LENGTH - suffix.length).join('');
    candidate = baseName.trimEnd() + suffix;
  }
  return candidate;
}

/** Returns the initials of a name of several words, else its first three characters. */
export function abbreviateName(name: string): string {
  const words = name.split(/[\s-]+/).filter((word) => word !== '');
  const characters =
    words.length > 1 ? words.map((word) => splitCharacters(word)[0]) : splitCharacters(name);
  return characters.slice(0, 3).join('');
}
