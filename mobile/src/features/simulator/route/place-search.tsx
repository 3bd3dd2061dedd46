import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { Position } from '../../../platform/location.ts';
import { IconBadge } from '../../../ui/icon.tsx';
import { List, ListRow } from '../../../ui/list-row.tsx';
import { ScrollBody } from '../../../ui/screen.tsx';
import { SearchScreen } from '../../../ui/search-screen.tsx';
import { LoadingState, MessageState } from '../../../ui/states.tsx';
import { useRouteStrings } from './route-strings.ts';
import type { PlaceSuggestion } from './stadia-client.ts';
import { STADIA_QUERY_OPTIONS, useStadiaClient, type Place } from './use-stadia.ts';

const MIN_SEARCH_LENGTH = 2;
const DEBOUNCE_MS = 300;

function usePlaceSuggestions(text: string, focus?: Position): UseQueryResult<PlaceSuggestion[]> {
  const stadia = useStadiaClient();
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return useQuery({
    ...STADIA_QUERY_OPTIONS,
    queryKey: ['stadia', 'suggestions', debouncedText],
    queryFn:
      debouncedText.length < MIN_SEARCH_LENGTH
        ? skipToken
        : () => stadia.suggestPlaces(debouncedText, focus),
    placeholderData: keepPreviousData,
  });
}

interface PlaceSearchProps {
  title: string;
  /** Places near it rank higher. */
  focus: Position | undefined;
  holderPosition: Position | undefined;
  onSelect: (place: Place) => void;
  onBack: () => void;
}

export function PlaceSearch({
  title,
  focus,
  holderPosition,
  onSelect,
  onBack,
}: PlaceSearchProps): ReactElement {
  const t = useRouteStrings();
  const stadia = useStadiaClient();
  const [text, setText] = useState('');
  const suggestions = usePlaceSuggestions(text.trim(), focus);
  const lookup = useMutation({
    mutationFn: async ({ id, name }: PlaceSuggestion) => ({
      name,
      ...(await stadia.locatePlace(id)),
    }),
  });

  function changeText(newText: string): void {
    lookup.reset();
    setText(newText);
  }

  function retrySearch(): void {
    lookup.reset();
    void suggestions.refetch();
  }

  function renderResults(): ReactNode {
    if (text.trim().length < MIN_SEARCH_LENGTH) {
      const name = t('myPosition');
      return (
        holderPosition && (
          <ListRow
            title={name}
            leading={<IconBadge icon={LocateFixed} />}
            onPress={() => onSelect({ ...holderPosition, name })}
          />
        )
      );
    }
    if (suggestions.isError || lookup.isError) {
      return (
        <MessageState
          tone="warning"
          title={t('searchFailed')}
          message={t('searchFailedAdvice')}
          action={{ label: t('retry'), onPress: retrySearch }}
        />
      );
    }
    if (!suggestions.data || lookup.isPending) return <LoadingState />;
    if (suggestions.data.length === 0) {
      return <MessageState icon={SearchX} title={t('noPlace')} message={t('noPlaceAdvice')} />;
    }
    return (
      <List>
        {suggestions.data.map((suggestion) => (
          <ListRow
            key={suggestion.id}
            title={suggestion.name}
            subtitle={suggestion.region}
            leading={<IconBadge icon={MapPin} />}
            onPress={() => lookup.mutate(suggestion, { onSuccess: onSelect })}
          />
        ))}
      </List>
    );
  }

  return (
    <SearchScreen
      title={title}
      onBack={onBack}
      label={t('placeField')}
      value={text}
      onChangeText={changeText}
      autoFocus
    >
      <ScrollBody>{renderResults()}</ScrollBody>
    </SearchScreen>
  );
}
