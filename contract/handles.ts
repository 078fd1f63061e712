import { blankAsNull, MAX_URL_LENGTH, textField } from './fields';

const PROFILE_ADDRESS =
  /^(?:https?:\/\/)?(?:www\.|m\.)?(?:instagram\.com|instagr\.am)(?:\/_u|\/stories)?(?:\/([^/?#]*)|$)/;
const HANDLE = /^[a-z0-9._]{1,30}$/;
const NOT_PROFILES = ['', 'p', 'reel', 'reels', 'tv', 'share', 'explore', 'accounts', 'highlights'];

/** Anything that is not a profile's address is left whole, and so fails the check on handles. */
function handleIn(pasted: string): string {
  const name = PROFILE_ADDRESS.exec(pasted)?.[1] ?? '';
  return (NOT_PROFILES.includes(name) ? pasted : name).replace(/^@(?=.)/, '');
}

/** Takes `name`, `@name` or the profile's address, and gives the bare name. */
export const instagramHandleField = blankAsNull(
  textField('Instagram handle', 0, MAX_URL_LENGTH)
    .toLowerCase()
    .overwrite(handleIn)
    .refine(
      (handle) => handle === '' || (HANDLE.test(handle) && !PROFILE_ADDRESS.test(handle)),
      'Enter a handle such as @yourband, or paste the link to your profile',
    ),
);
