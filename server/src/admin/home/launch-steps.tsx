import type { CatalogStatus } from '../../operations/catalog-status/catalog-status.js';
import type { ListName } from '../../operations/lists/record-list.js';
import { getListPath } from '../http/paths.js';
import { LIST_TEXTS } from '../records/list-texts.js';
import { LinkButton } from '../ui/buttons.js';
import { Card } from '../ui/card.js';
import { formatCount } from '../ui/format.js';
import { Icon } from '../ui/icon.js';
import { Badge } from '../ui/status.js';
import { TitleCell } from '../ui/table.js';
import { countIncomplete } from './coverage-card.js';

interface LaunchStep {
  title: string;
  detail: string;
  isDone: boolean;
  link?: { href: string; label: string };
}

export function listLaunchSteps({ counts, adultCoverage }: CatalogStatus): LaunchStep[] {
  function createListStep(listName: ListName, title: string, hint: string): LaunchStep {
    const { singular, plural } = LIST_TEXTS[listName];
    const count = counts[listName].active ?? 0;
    const detail = count > 0 ? `${formatCount(count, singular, plural)} no app.` : hint;
    return {
      title,
      detail,
      isDone: count > 0,
      link: { href: getListPath(listName), label: `Cadastrar ${plural}` },
    };
  }
  const incompleteCount = countIncomplete(adultCoverage);
  const hasOffers = Boolean(counts.offers.active);
  return [
    createListStep('stores', 'Cadastre as lojas oficiais', 'Bastam o nome e o site de cada uma.'),
    createListStep(
      'products',
      'Envie os produtos',
      'Por planilha ou um a um, com os ingredientes do rótulo.',
    ),
    createListStep(
      'offers',
      'Informe os preços',
      'Um produto só entra nas rotinas quando tem oferta.',
    ),
    {
      title: 'Garanta uma rotina completa para todos',
      detail: hasOffers
        ? `${adultCoverage.length - incompleteCount} de ${adultCoverage.length} combinações de pele, tom e orçamento já têm.`
        : 'Depois dos preços, mostramos aqui o que falta para cada pele, tom e orçamento.',
      isDone: incompleteCount === 0,
      link: hasOffers ? { href: '/admin#coverage', label: 'Ver o que falta' } : undefined,
    },
    createListStep(
      'professionals',
      'Cadastre os profissionais',
      'Sem eles, ninguém consegue marcar uma consulta.',
    ),
  ];
}

export function LaunchSteps({ steps }: { steps: LaunchStep[] }) {
  const nextStep = steps.find(({ isDone }) => !isDone);
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  return (
    <Card
      title="Passos para lançar"
      action={
        <Badge tone="accent">
          {doneCount} de {steps.length}
        </Badge>
      }
    >
      <ol class="checklist">
        {steps.map((step, index) => (
          <li aria-current={step === nextStep ? 'step' : undefined}>
            {step.isDone ? (
              <span class="step-number tone-success" role="img" aria-label="Feito">
                <Icon name="check" />
              </span>
            ) : (
              <span class="step-number" aria-hidden="true">
                {index + 1}
              </span>
            )}
            <TitleCell title={step.title} detail={step.detail} />
            {!step.isDone && step.link && (
              <LinkButton href={step.link.href} variant={step === nextStep ? 'primary' : 'quiet'}>
                {step.link.label}
              </LinkButton>
            )}
          </li>
        ))}
      </ol>
    </Card>
  );
}
