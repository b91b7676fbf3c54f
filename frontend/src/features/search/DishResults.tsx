import { DIET_TAG_LABELS, type Position } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { PagedList } from '../../components/PagedList';
import { Section } from '../../components/SectionHeading';
import { useDisclosure } from '../../components/useDisclosure';
import { useAppDispatch, useAppSelector } from '../../data/store';
import { addRecentSearch } from '../../data/store/history';
import { useLanguage } from '../../i18n/useLanguage';
import { DishCard } from '../dish-cards/DishCard';
import { useFilterControls } from '../filters/useFilterControls';
import { NoDishResults } from './NoDishResults';
import { useDishSearch } from './useDishSearch';

const MAX_SHOWN_TERMS = 3;
// An approximate position can be off by more than this.
const MAX_UNRELIABLE_RADIUS_KM = 5;

function ResultsHeader({ firstPage }: Pick<ReturnType<typeof useDishSearch>, 'firstPage'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { radius, sort } = useFilterControls();
  const sortSheet = useDisclosure();
  const isApproximate = useAppSelector(
    (state) => state.location.isApproximate && !state.preferences.chosenArea,
  );
  const { correctedText, translatedTerms = [], dietFromText = [] } = firstPage ?? {};
  return (
    <Section
      title={t('search.within', { radius: radius.value })}
      action={{ label: t(`sort.${sort.value}`), icon: 'swap-vertical', onPress: sortSheet.open }}
    >
      {correctedText && (
        <Notice icon="sparkles-outline" message={t('search.corrected', { text: correctedText })} />
      )}
      {translatedTerms.length > 0 && (
        <Notice
          icon="language"
          message={t('search.translated', { terms: translatedTerms.slice(0, MAX_SHOWN_TERMS).join(', ') })}
        />
      )}
      {dietFromText.length > 0 && (
        <Notice
          icon="leaf-outline"
          message={t('search.dietFromText', {
            tags: dietFromText.map((tag) => DIET_TAG_LABELS[tag][language]).join(', '),
          })}
        />
      )}
      {isApproximate && radius.value <= MAX_UNRELIABLE_RADIUS_KM && (
        <Notice icon="navigate-outline" message={t('search.approximate')} />
      )}
      {sortSheet.isOpen && <OptionSheet {...sort} onClose={sortSheet.close} />}
    </Section>
  );
}

export function DishResults({ text, position }: { text: string; position: Position }) {
  const dispatch = useAppDispatch();
  const query = useDishSearch(text, position);
  const rememberSearch = () => dispatch(addRecentSearch(text));
  return (
    <PagedList
      query={query}
      skeleton="rows"
      header={<ResultsHeader firstPage={query.firstPage} />}
      empty={<NoDishResults text={text} position={position} />}
      renderItem={({ item, index }) => (
        <DishCard dish={item} isFeatured={index === 0} onOpen={rememberSearch} />
      )}
    />
  );
}
