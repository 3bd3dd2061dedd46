import { formatNumber } from '@fuel-card/domain/format';
import type { ShopItem } from '@fuel-card/server/features/network/contract';
import type { ButtonProps } from '@mui/material';
import type { ReactElement } from 'react';
import { BooleanInput, RadioButtonGroupInput, required, TextInput } from 'react-admin';
import { submitOperation } from '../../../platform/operations.ts';
import { toChoices, useLanguage, useStrings } from '../../../platform/strings.ts';
import { ActionDialog } from '../../../ui/action-dialog.tsx';
import { Amount } from '../../../ui/fields.tsx';
import { SearchFilter } from '../../../ui/list/filters.tsx';
import { ListColumn } from '../../../ui/list/list-column.tsx';
import { ListPage } from '../../../ui/list/list-page.tsx';
import { AmountInput } from '../../../ui/number-inputs.tsx';
import { InputRow, Section } from '../../../ui/page.tsx';
import { CreateLink, CreatePage, EditPage } from '../../../ui/record-page.tsx';
import { StatusBadge } from '../../../ui/status-badge.tsx';
import { labelStrings } from '../../../ui/strings.ts';
import { ActiveBadge, PictureLink } from '../cells.tsx';
import { PictureInput } from '../picture-input.tsx';
import { shopItemStrings } from './strings.ts';

const NEW_ITEM = { active: true };

const Column = ListColumn<ShopItem>;

interface StockMovement {
  direction: 'add' | 'remove';
  quantityChange: number;
}

function AdjustStockButton({
  item,
  ...button
}: { item: ShopItem } & Pick<ButtonProps, 'variant' | 'size'>): ReactElement {
  const strings = useStrings(shopItemStrings);
  const language = useLanguage();

  function adjustStock({ direction, quantityChange }: StockMovement): Promise<unknown> {
    return submitOperation('POST /staff/shop-items/:id/stock-changes', {
      params: { id: item.id },
      body: { quantityChange: direction === 'add' ? quantityChange : -quantityChange },
    });
  }

  return (
    <ActionDialog<StockMovement>
      {...button}
      label={strings.adjustStock}
      subject={item.name}
      description={strings.describeStock(formatNumber(item.stock, language))}
      successText={strings.stockAdjusted}
      defaultValues={{ direction: 'add' }}
      onSubmit={adjustStock}
    >
      <RadioButtonGroupInput
        source="direction"
        label={strings.direction}
        choices={toChoices(strings.directions)}
        helperText={false}
      />
      <AmountInput source="quantityChange" label={strings.quantity} unit="" />
    </ActionDialog>
  );
}

export function ShopItemList(): ReactElement {
  const strings = useStrings(shopItemStrings);
  const labels = useStrings(labelStrings);
  const language = useLanguage();

  function renderStatus({ active, stock }: ShopItem): ReactElement {
    if (active && stock === 0) return <StatusBadge tone="danger" label={strings.soldOut} />;
    return <ActiveBadge isActive={active} labels={strings.statuses} />;
  }

  return (
    <ListPage
      title={strings.title}
      emptyText={strings.empty}
      sort={{ field: 'name', order: 'ASC' }}
      rowClick="edit"
      actions={<CreateLink label={strings.create} />}
      filters={<SearchFilter />}
    >
      <Column
        source="name"
        label={strings.item}
        render={({ id, name, imageUrl }) => (
          <PictureLink to={`/shop-items/${id}`} name={name} pictureUrl={imageUrl} />
        )}
      />
      <Column
        source="priceUv"
        label={strings.price}
        align="right"
        render={({ priceUv }) => <Amount amountUv={priceUv} />}
      />
      <Column
        source="stock"
        label={strings.stock}
        align="right"
        render={({ stock }) => formatNumber(stock, language)}
      />
      <Column source="active" label={labels.status} render={renderStatus} />
      <Column
        label={labels.actions}
        align="right"
        render={(item) => <AdjustStockButton item={item} variant="text" size="small" />}
      />
    </ListPage>
  );
}

function ShopItemSections({ isNew = false }: { isNew?: boolean }): ReactElement {
  const strings = useStrings(shopItemStrings);
  return (
    <>
      <Section title={strings.item}>
        <TextInput source="name" label={strings.name} validate={required()} />
        <InputRow>
          <AmountInput source="priceUv" label={strings.price} />
          {isNew && <AmountInput source="stock" label={strings.initialStock} unit="" />}
        </InputRow>
        <BooleanInput source="active" label={strings.statuses.true} helperText={false} />
      </Section>
      <Section title={strings.picture}>
        <PictureInput source="imageUrl" />
      </Section>
    </>
  );
}

export function ShopItemCreate(): ReactElement {
  const strings = useStrings(shopItemStrings);
  return (
    <CreatePage title={strings.create} listTitle={strings.title} defaultValues={NEW_ITEM}>
      <ShopItemSections isNew />
    </CreatePage>
  );
}

export function ShopItemEdit(): ReactElement {
  const strings = useStrings(shopItemStrings);
  const language = useLanguage();
  return (
    <EditPage<ShopItem>
      listTitle={strings.title}
      getTitle={({ name }) => name}
      renderRelated={(item) => (
        <Section
          title={strings.stock}
          description={strings.describeStock(formatNumber(item.stock, language))}
          actions={<AdjustStockButton item={item} />}
        />
      )}
    >
      <ShopItemSections />
    </EditPage>
  );
}
