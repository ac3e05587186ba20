import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AssetPicker, getSelectedAsset } from '@/components/asset-picker';
import { Button } from '@/components/button';
import { DropdownField } from '@/components/dropdown-field';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { StackHeader } from '@/components/screen-headers';
import { Skeleton } from '@/components/skeleton';
import { RADII } from '@/constants/theme';
import { combineQueries } from '@/hooks/combine-queries';
import { useApiQuery } from '@/hooks/use-api-query';
import type { Asset } from '@common/api/assets.api';

import { buildNetworkWarning } from '../network-warning';
import { AddressCard } from './address-card';
import { RecentTopUps } from './recent-top-ups';
import { TopUpActions } from './top-up-actions';

function listDepositAssets({ assets }: { assets: Asset[] }): Asset[] {
  return assets.filter((asset) => asset.depositEnabled);
}

function TopUpSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={72} radius={RADII.control} />
      <Skeleton height={72} radius={RADII.control} />
      <Skeleton height={80} radius={RADII.control} />
      <Skeleton height={330} radius={RADII.card} />
    </>
  );
}

export function TopUpScreen(): ReactNode {
  const { symbol } = useLocalSearchParams<{ symbol?: string }>();
  const query = combineQueries({
    catalogue: useApiQuery('GET /assets', {}),
    profile: useApiQuery('GET /me', {}),
  });
  const { data } = query;
  const asset = data && getSelectedAsset(listDepositAssets(data.catalogue), symbol);

  // Replacing this modal keeps iOS from presenting Withdraw as a second one.
  const withdrawLink = (
    <Button
      label="Withdraw"
      variant="plain"
      onPress={() => router.replace({ pathname: '/withdraw', params: { symbol: asset?.symbol } })}
    />
  );
  return (
    <Screen
      header={<StackHeader title="Top up" isModal trailing={withdrawLink} />}
      footer={data && asset && <TopUpActions asset={asset} wallet={data.profile.wallet} />}
    >
      <QueryView query={query} skeleton={<TopUpSkeleton />}>
        {({ catalogue, catalogue: { network }, profile }) =>
          asset && (
            <>
              <RecentTopUps />
              <AssetPicker
                assets={listDepositAssets(catalogue)}
                value={asset.symbol}
                onChange={(selectedSymbol) => router.setParams({ symbol: selectedSymbol })}
              />
              {/* The server lists one network, so choosing it changes nothing. */}
              <DropdownField
                label="Network"
                options={[
                  {
                    value: network.name,
                    label: network.name,
                    detail: `Chain ID ${network.chainId}`,
                  },
                ]}
                value={network.name}
                onChange={() => undefined}
              />
              <Notice kind="warning" {...buildNetworkWarning(asset, network.name)} />
              <AddressCard
                address={profile.wallet.address}
                requiredConfirmations={network.requiredConfirmations}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
