import { useState } from 'react';
import { useCases } from '../../api/cases';
import {
  GovernorateFilter,
  HomeFrame,
  PagedList,
  Row,
  SearchBox,
} from '../../components';
import { HandHeart } from '../../components/icons';
import { useLocale } from '../../i18n';
import { renderCase } from './CaseCard';
import { CategoryFilter } from './CategoryFilter';

export function CasesScreen() {
  const { t } = useLocale();
  const [q, setSearch] = useState('');
  const [categories, setCategories] = useState<string[]>([]);
  const [governorate, setGovernorate] = useState<string>();
  const [resets, setResets] = useState(0);
  const cases = useCases({ q, category: categories.join(), governorate });

  function reset() {
    if (!q && !categories.length && !governorate) {
      return cases.refetch();
    }
    setResets(resets + 1);
    setSearch('');
    setCategories([]);
    setGovernorate(undefined);
  }

  return (
    <HomeFrame title={t('tabs.cases')} subtitle={t('cases.subtitle')}>
      <PagedList
        list={cases}
        renderRow={renderCase}
        empty={{
          icon: HandHeart,
          title: t('cases.empty'),
          hint: t('cases.emptyHint'),
          action: { title: t('common.resetFilters'), onPress: reset },
        }}
      >
        <SearchBox
          key={resets}
          label={t('cases.search')}
          onSearch={setSearch}
        />
        <Row wrap>
          <CategoryFilter chosen={categories} onChange={setCategories} />
          <GovernorateFilter value={governorate} onChange={setGovernorate} />
        </Row>
      </PagedList>
    </HomeFrame>
  );
}
