import { endpoints } from '@platazo/contract';
import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Page, PageScroll } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { QueryFallback } from '../../src/components/QueryState';
import { Section } from '../../src/components/SectionHeading';
import { Text } from '../../src/components/Text';
import { TextButton } from '../../src/components/TextButton';
import { useErrorToast } from '../../src/components/useWrite';
import { useApiQuery } from '../../src/data/queries/useApiQuery';
import type { PageProps } from '../../src/navigation/routes';

export function LegalPage({ route }: PageProps<'Legal'>) {
  const { name } = route.params;
  const { t } = useTranslation();
  const showError = useErrorToast();
  const query = useApiQuery(endpoints.getLegalDocument, { params: { name } });
  const document = query.data;
  return (
    <Page>
      <PageHeader title={t(`legal.${name}`)} />
      <PageScroll>
        {document?.sections.map(({ heading, paragraphs }) => (
          <Section key={heading} title={heading}>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </Section>
        ))}
        {document ? (
          <TextButton
            icon="mail-outline"
            label={document.contactEmail}
            onPress={() => Linking.openURL(`mailto:${document.contactEmail}`).catch(showError)}
          />
        ) : (
          <QueryFallback query={query} skeleton="lines" />
        )}
      </PageScroll>
    </Page>
  );
}
