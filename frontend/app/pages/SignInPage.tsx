import { useEffect, useState } from 'react';
import { useServices } from '../../src/data/services';
import { useAppSelector, useMember } from '../../src/data/store';
import { CodeStep } from '../../src/features/sign-in/CodeStep';
import { ContactStep, type Contact } from '../../src/features/sign-in/ContactStep';
import { HandleStep } from '../../src/features/sign-in/HandleStep';
import { takePendingAction } from '../../src/features/sign-in/useMemberAction';
import type { PageProps } from '../../src/navigation/routes';

const EMPTY_REQUEST: { contact: Contact; isSent: boolean } = { contact: {}, isSent: false };

export function SignInPage({ navigation }: PageProps<'SignIn'>) {
  const { queryClient } = useServices();
  const hasAccount = useAppSelector((state) => state.session.account !== null);
  const isMember = useMember() !== null;
  const [request, setRequest] = useState(EMPTY_REQUEST);
  // The code is spent, so "Use another account" returns to the first step.
  if (hasAccount && request.isSent) setRequest(EMPTY_REQUEST);

  useEffect(() => {
    // Backing out drops the action that asked for sign-in.
    if (!isMember) return navigation.addListener('beforeRemove', takePendingAction);
    const pendingAction = takePendingAction();
    // The action waits for the member's view of the data, which would otherwise overwrite its result.
    void queryClient
      .refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false })
      .then(pendingAction);
    navigation.goBack();
  }, [isMember, navigation, queryClient]);

  if (isMember) return null;
  if (hasAccount) return <HandleStep />;
  if (request.isSent)
    return (
      <CodeStep contact={request.contact} onChangeContact={() => setRequest({ ...request, isSent: false })} />
    );
  return (
    <ContactStep
      initialContact={request.contact}
      onCodeSent={(contact) => setRequest({ contact, isSent: true })}
    />
  );
}
