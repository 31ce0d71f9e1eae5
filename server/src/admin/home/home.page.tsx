import type { CatalogStatus } from '../../operations/catalog-status/catalog-status.js';
import type { Audience } from '../../operations/catalog-status/routine-coverage.js';
import type { ListName, ListView } from '../../operations/lists/record-list.js';
import { addQuery, getListPath, getUploadPath } from '../http/paths.js';
import { LinkButton } from '../ui/buttons.js';
import { formatCount, formatNumber } from '../ui/format.js';
import { Icon, type IconName } from '../ui/icon.js';
import { Page } from '../ui/layout.js';
import { IconTile } from '../ui/status.js';
import { countIncomplete, CoverageCard } from './coverage-card.js';
import { LaunchSteps, listLaunchSteps } from './launch-steps.js';

interface Task {
  icon: IconName;
  count: number;
  singular: string;
  plural: string;
  effect: string;
  href: string;
}

function listTasks({ counts, adultCoverage }: CatalogStatus): Task[] {
  const selectView = (listName: ListName, view: ListView) => ({
    count: counts[listName][view] ?? 0,
    href: addQuery(getListPath(listName), { view }),
  });
  return [
    {
      ...selectView('offers', 'stale'),
      icon: 'clock',
      singular: 'preço com mais de 7 dias',
      plural: 'preços com mais de 7 dias',
      effect: 'O app mostra um aviso.',
    },
    {
      ...selectView('products', 'no_ingredient_list'),
      icon: 'flask',
      singular: 'produto sem lista completa',
      plural: 'produtos sem lista completa',
      effect: 'Fora das rotinas com restrição.',
    },
    {
      ...selectView('products', 'no_offer'),
      icon: 'tag',
      singular: 'produto sem oferta',
      plural: 'produtos sem oferta',
      effect: 'Fora de todas as rotinas.',
    },
    {
      count: countIncomplete(adultCoverage),
      href: '/admin#coverage',
      icon: 'list-checks',
      singular: 'rotina incompleta',
      plural: 'rotinas incompletas',
      effect: 'Por tipo de pele, tom e orçamento.',
    },
  ];
}

function TaskTile({ icon, count, singular, plural, effect, href }: Task) {
  return (
    <a class="card tile" href={href}>
      <span class="spread">
        <IconTile name={count > 0 ? icon : 'check'} tone={count > 0 ? 'warning' : 'success'} />
        <Icon name="arrow-right" />
      </span>
      <span class="tile-number">{formatNumber(count)} </span>
      <strong>{count === 1 ? singular : plural} </strong>
      <span class="muted">{count > 0 ? effect : 'Tudo em dia.'}</span>
    </a>
  );
}

export function HomePage({ status, audience }: { status: CatalogStatus; audience: Audience }) {
  const { counts, coverage } = status;
  const steps = listLaunchSteps(status);
  const launchSteps = steps.some(({ isDone }) => !isDone) && <LaunchSteps steps={steps} />;
  if (!counts.offers.active) {
    return (
      <Page
        eyebrow="Início"
        title="Vamos pôr o Viço *no ar*"
        description="Siga os passos na ordem. O que você salva aparece no app na hora."
      >
        {launchSteps}
      </Page>
    );
  }

  const tasks = listTasks(status);
  const totals = [
    formatCount(counts.products.active ?? 0, 'produto'),
    formatCount(counts.offers.active, 'oferta'),
    formatCount(counts.stores.active ?? 0, 'loja'),
    formatCount(counts.professionals.active ?? 0, 'profissional', 'profissionais'),
  ];
  return (
    <Page
      eyebrow={totals.join(' · ')}
      title={
        tasks.some(({ count }) => count > 0) ? 'O que pede *atenção*' : 'O catálogo está *em dia*'
      }
      actions={
        <LinkButton href={getUploadPath('offers')} icon="upload-simple" variant="primary">
          Atualizar preços
        </LinkButton>
      }
    >
      <div class="tiles">{tasks.map(TaskTile)}</div>
      <CoverageCard audience={audience} coverage={coverage} />
      {!counts.professionals.active && launchSteps}
    </Page>
  );
}
