import { type DiscoverableDecorator, type DiscoveryService, MetadataScanner } from '@nestjs/core';

/** Every provider method that has `decorator`, bound to its provider. */
export function listDecoratedMethods<Metadata>(
  discovery: DiscoveryService,
  decorator: DiscoverableDecorator<Metadata>,
) {
  const scanner = new MetadataScanner();
  const providers = discovery
    .getProviders()
    .filter(({ instance, isAlias }) => instance && !isAlias);
  return providers.flatMap((provider) =>
    scanner.getAllMethodNames(Object.getPrototypeOf(provider.instance)).flatMap((name) => {
      const metadata = discovery.getMetadataByDecorator(decorator, provider, name);
      if (!metadata) return [];
      const invoke = (...parameters: unknown[]): unknown => provider.instance[name](...parameters);
      return [{ name, metadata, invoke }];
    }),
  );
}
