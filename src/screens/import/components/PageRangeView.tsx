import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListCard } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import type { PageRangeRequest } from '@/features/extraction/import-files';
import { isValidPageRange, type PageRange } from '@/features/extraction/import-limits';
import { MAX_PAGE_COUNT } from '@/features/notes/note-limits';
import { SourceKindTile } from '@/features/sources/components/SourceKindTile';
import { formatCount } from '@/lib/format';

type PageRangeViewProps = {
  request: PageRangeRequest;
  onSubmit: (range: PageRange) => void;
  onCancel: () => void;
};

export function PageRangeView({ request, onSubmit, onCancel }: PageRangeViewProps): ReactNode {
  const { title, pageCount } = request;
  const [firstPage, setFirstPage] = useState('1');
  const [lastPage, setLastPage] = useState(String(MAX_PAGE_COUNT));
  const range = { firstPageIndex: Number(firstPage) - 1, lastPageIndex: Number(lastPage) - 1 };
  const isValid = isValidPageRange(range, pageCount);
  const selectedCount = range.lastPageIndex - range.firstPageIndex + 1;

  return (
    <Screen
      footer={
        <ScreenFooter>
          <ButtonRow>
            <Button label="Cancel" variant="secondary" onPress={onCancel} />
            <Button
              label={isValid ? `Read ${formatCount(selectedCount, 'page')}` : 'Read pages'}
              isDisabled={!isValid}
              onPress={() => onSubmit(range)}
            />
          </ButtonRow>
        </ScreenFooter>
      }
    >
      <Text role="heading" variant="display">
        Which pages?
      </Text>
      <Text color="muted-foreground">
        A source holds up to {MAX_PAGE_COUNT} pages. You can import the rest afterwards.
      </Text>
      <ListCard>
        <ListRow
          leading={<SourceKindTile kind="pdf" />}
          title={title}
          subtitle={formatCount(pageCount, 'page')}
        />
      </ListCard>
      <View className="mt-2 flex-row gap-element">
        <PageNumberField label="First page" value={firstPage} onChange={setFirstPage} />
        <PageNumberField label="Last page" value={lastPage} onChange={setLastPage} />
      </View>
      {!isValid && (
        <FieldError
          message={`Choose up to ${MAX_PAGE_COUNT} pages in a row, between 1 and ${pageCount}.`}
        />
      )}
    </Screen>
  );
}

type PageNumberFieldProps = { label: string; value: string; onChange: (digits: string) => void };

function PageNumberField({ onChange, ...fieldProps }: PageNumberFieldProps): ReactNode {
  return (
    <View className="flex-1">
      <TextField
        {...fieldProps}
        selectTextOnFocus
        inputMode="numeric"
        onChangeText={(text) => onChange(text.replace(/\D/g, ''))}
      />
    </View>
  );
}
