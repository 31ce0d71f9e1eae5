import { type Budget, BUDGETS } from '../../common/profile-options.js';
import { SKIN_TYPES } from '../../common/skin-options.js';
import {
  type Audience,
  AUDIENCES,
  type CoverageCell,
} from '../../operations/catalog-status/routine-coverage.js';
import { SKIN_TYPE_LABELS } from '../../operations/labels.js';
import { Card } from '../ui/card.js';
import { formatList, ROMAN_TONES } from '../ui/format.js';
import { Icon } from '../ui/icon.js';
import { Badge, IconTile } from '../ui/status.js';
import { Tabs, TitleCell } from '../ui/table.js';
import { describeBudget, listCoverageGaps, STEP_LABELS } from './coverage-gaps.js';

const AUDIENCE_LABELS: Record<Audience, string> = {
  adults: 'Adultos sem restrição',
  minors: 'Adolescentes',
  pregnant: 'Gestantes',
  all_sensitivities: 'Com todas as sensibilidades',
};

const BUDGET_LABELS: Record<Budget, string> = {
  low: 'Econômico',
  mid: 'Intermediário',
  high: 'Sem limite',
};

export const countIncomplete = (coverage: CoverageCell[]) =>
  coverage.filter(({ missingSteps }) => missingSteps.length > 0).length;

function CoverageMark({ missingSteps }: CoverageCell) {
  const isComplete = missingSteps.length === 0;
  const text = isComplete
    ? 'Completa'
    : `Falta: ${formatList(missingSteps.map((step) => STEP_LABELS[step]))}`;
  return (
    <td>
      <span
        class={`coverage-mark tone-${isComplete ? 'success' : 'danger'}`}
        role="img"
        aria-label={text}
        title={text}
      >
        <Icon name={isComplete ? 'check' : 'x'} />
      </span>
    </td>
  );
}

function BudgetGrid({ budget, coverage }: { budget: Budget; coverage: CoverageCell[] }) {
  return (
    <table class="coverage">
      <caption>
        <strong>{BUDGET_LABELS[budget]}</strong>{' '}
        <span class="muted">{budget !== 'high' && `${describeBudget(budget)} por item`}</span>
      </caption>
      <thead>
        <tr>
          <th scope="col">Tom</th>
          {ROMAN_TONES.map((name) => (
            <th scope="col">{name}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {SKIN_TYPES.map((skinType) => (
          <tr>
            <th scope="row">{SKIN_TYPE_LABELS[skinType]}</th>
            {coverage
              .filter((cell) => cell.budget === budget && cell.skinType === skinType)
              .map(CoverageMark)}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export function CoverageCard({
  audience,
  coverage,
}: {
  audience: Audience;
  coverage: CoverageCell[];
}) {
  const incompleteCount = countIncomplete(coverage);
  const gaps = listCoverageGaps(coverage);
  const tabs = AUDIENCES.map((value) => ({ value, label: AUDIENCE_LABELS[value] }));
  return (
    <div id="coverage">
      <Card
        title="Quem recebe uma rotina completa"
        description="Toda rotina precisa de limpeza, hidratante, protetor solar e um terceiro passo à noite."
        action={
          <Badge tone={incompleteCount > 0 ? 'danger' : 'success'}>
            {coverage.length - incompleteCount} de {coverage.length} combinações
          </Badge>
        }
      >
        <Tabs
          label="Público"
          parameter="audience"
          current={audience}
          tabs={tabs}
          anchor="coverage"
        />
        <div class="coverage-grids">
          {BUDGETS.map((budget) => (
            <BudgetGrid budget={budget} coverage={coverage} />
          ))}
        </div>
        {gaps.length > 0 && (
          <>
            <h3 class="eyebrow">O que falta no catálogo</h3>
            {gaps.map(({ product, users }) => (
              <div class="media">
                <IconTile name="plus" tone="warning" />
                <TitleCell title={product} detail={users} />
              </div>
            ))}
            <p class="field-hint">
              Só conta o produto que tem oferta. Para pele sensível e para quem evita algum
              ingrediente, ele também precisa da lista completa, sem o ingrediente evitado.
            </p>
          </>
        )}
      </Card>
    </div>
  );
}
