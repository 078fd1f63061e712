import { GOOGLE_NEEDS } from '@contract/credentials';
import { useMutation } from '@tanstack/react-query';
import { useGoogleSignIn } from '@/api/accountQueries';
import { describeFailure, hasFailureCode } from '@/api/failures';
import { Button, Callout } from '@/design-system';
import { askGoogleForIdToken, canUseGoogle } from '@/platform/googleAccount';
import { GoogleIdentitySheet, GoogleLinkSheet } from './googleSheets';

/** The Google button and the questions that may follow it. Absent where Google sign-in cannot work. */
export function GoogleEntry() {
  const signIn = useGoogleSignIn();
  const chooser = useMutation({
    mutationFn: askGoogleForIdToken,
    onMutate: signIn.reset,
    onSuccess: (idToken) => {
      if (idToken) signIn.mutate({ idToken });
    },
  });
  if (!canUseGoogle()) return null;

  const followUp = () => {
    if (chooser.error)
      return <Callout tone="danger" title="Google sign-in did not work" message={chooser.error.message} />;
    if (!signIn.error) return null;
    const sheet = { idToken: signIn.variables.idToken, onClose: signIn.reset };
    if (hasFailureCode(signIn.error, GOOGLE_NEEDS.identity)) return <GoogleIdentitySheet {...sheet} />;
    if (hasFailureCode(signIn.error, GOOGLE_NEEDS.password)) return <GoogleLinkSheet {...sheet} />;
    return <Callout tone="danger" message={describeFailure(signIn.error)} />;
  };
  return (
    <>
      <Button
        label="Continue with Google"
        variant="secondary"
        isBusy={chooser.isPending || signIn.isPending}
        onPress={chooser.mutate}
      />
      {followUp()}
    </>
  );
}
