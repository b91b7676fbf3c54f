import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Page, PageScroll } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { Text } from '../../components/Text';
import { space } from '../../components/tokens';

interface SignInStepProps {
  title: string;
  message: string;
  submitButton: ButtonProps;
  children: ReactNode;
}

export function SignInStep({ title, message, submitButton, children }: SignInStepProps) {
  return (
    <Page footer={<Button {...submitButton} />}>
      <PageHeader>
        <Logo />
      </PageHeader>
      <PageScroll>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <Text color="secondary">{message}</Text>
        {children}
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({ title: { marginTop: space.lg } });
