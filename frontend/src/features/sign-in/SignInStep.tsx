import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Page, PageScroll } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { Text } from '../../components/Text';

interface SignInStepProps {
  title: string;
  message: string;
  submitButton: ButtonProps;
  children: ReactNode;
}

export function SignInStep({ title, message, submitButton, children }: SignInStepProps) {
  return (
    <Page footer={<Button {...submitButton} />}>
      <PageHeader title={<Logo />} />
      <PageScroll>
        <Text role="heading" variant="lead">
          {title}
        </Text>
        <Text color="secondary">{message}</Text>
        {children}
      </PageScroll>
    </Page>
  );
}
