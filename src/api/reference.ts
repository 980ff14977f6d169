import { HOUR } from '@himma/contract';
import { useQuery } from '@tanstack/react-query';
import { useLocale } from '../i18n';
import { apiUrl, call } from './client';

/** What the server offers, with its categories and governorates in the reader's language. */
export function useReference() {
  const { language } = useLocale();
  const { data } = useQuery({
    queryKey: ['GET /reference'],
    queryFn: () => call('GET /reference'),
    staleTime: HOUR,
  });
  const categories =
    data?.categories.map(item => ({
      value: item.id,
      label: item[`name_${language}`],
    })) ?? [];
  const governorates =
    data?.governorates.map(item => ({
      value: item.code,
      label: item[`name_${language}`],
    })) ?? [];

  const publicUrl = data?.public_url ?? apiUrl('');

  return {
    publicUrl,
    categories,
    governorates,
    categoryName: (id: string) =>
      categories.find(item => item.value === id)?.label ?? '',
    governorateName: (code: string | null) =>
      governorates.find(item => item.value === code)?.label ?? '',
    takesCards: data?.card_payments ?? true,
    teamPhone: data?.team_phone,
    /** The address of one of the server's web pages, in the reader's language. */
    pageUrl: (path: string) => `${publicUrl}${path}?lang=${language}`,
  };
}
