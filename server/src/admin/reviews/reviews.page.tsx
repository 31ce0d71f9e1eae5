import { getReviewMonth } from '../../booking/reviews/reviews.schema.js';
import type { ReviewRow } from '../../booking/reviews/reviews.tables.js';
import { REVIEW_REASONS } from '../../operations/audit/audit.js';
import type {
  ReviewFilter,
  searchPublishedReviews,
} from '../../operations/corrections/corrections.queries.js';
import { formatDate } from '../../operations/format-values.js';
import type { FormState } from '../http/posted-form.js';
import { LinkButton } from '../ui/buttons.js';
import { Card } from '../ui/card.js';
import { ConfirmPage } from '../ui/confirm-page.js';
import { EmptyState, NoMatches } from '../ui/empty-state.js';
import { formatCount } from '../ui/format.js';
import { Icon } from '../ui/icon.js';
import { Page } from '../ui/layout.js';
import { ReasonFields } from '../ui/reason-fields.js';
import { type Column, Pagination, SearchForm, Table, TitleCell } from '../ui/table.js';

export const REVIEWS_PATH = '/admin/reviews';

type ReviewPage = ReturnType<typeof searchPublishedReviews>;
type Item = ReviewPage['items'][number];

function ReviewText({ stars, text }: ReviewRow) {
  return (
    <div class="title-cell">
      <span class="stars" role="img" aria-label={formatCount(stars, 'estrela')}>
        {[1, 2, 3, 4, 5].map((position) => (
          <Icon name="star" isFilled={position <= stars} />
        ))}
      </span>
      {text ? <span>{text}</span> : <span class="muted">Sem texto</span>}
    </div>
  );
}

const COLUMNS: Column<Item>[] = [
  {
    title: 'Profissional',
    // Staff, like every reader, see only the month: a date could identify the patient.
    render: ({ review, professional }) => (
      <TitleCell
        title={professional.name}
        detail={formatDate(getReviewMonth(review, professional.timeZone))}
      />
    ),
  },
  { title: 'Avaliação', render: ({ review }) => <ReviewText {...review} /> },
  {
    title: 'Ações',
    kind: 'actions',
    render: ({ review, professional }) => (
      <LinkButton
        href={`${REVIEWS_PATH}/${review.id}/remove`}
        accessibleName={`Remover avaliação de ${professional.name}`}
        isSmall
      >
        Remover
      </LinkButton>
    ),
  },
];

export function ReviewsPage({
  filter,
  pageNumber,
  items,
  totalCount,
}: ReviewPage & { filter: ReviewFilter; pageNumber: number }) {
  const { query, professionalId } = filter;
  return (
    <Page
      eyebrow={professionalId ? undefined : 'Pessoas'}
      back={professionalId ? { href: REVIEWS_PATH, label: 'Todas as avaliações' } : undefined}
      title="Avaliações *publicadas*"
      description="Remova só o que viola os termos de uso. Uma nota baixa não é motivo."
      actions={
        (query || totalCount > 0) && (
          <SearchForm label="Profissional ou texto" query={query} keptValues={{ professionalId }} />
        )
      }
    >
      <Card>
        {items.length > 0 && <Table columns={COLUMNS} items={items} />}
        {items.length === 0 && query && <NoMatches query={query} />}
        {items.length === 0 && !query && (
          <EmptyState
            icon="star"
            title="Nenhuma avaliação *ainda*"
            message="Elas aparecem aqui depois que o paciente escreve e o profissional confirma a consulta."
          />
        )}
        <Pagination pageNumber={pageNumber} totalCount={totalCount} />
      </Card>
    </Page>
  );
}

export function RemoveReviewPage({ review, professional, state }: Item & { state: FormState }) {
  return (
    <ConfirmPage
      title="Remover esta *avaliação?*"
      subject={`Sobre ${professional.name}`}
      effects={[
        'O texto é apagado para sempre, e a nota sai da média.',
        'Quem escreveu vê no app que ela foi removida por violar os termos.',
      ]}
      confirmLabel="Remover avaliação"
      backPath={REVIEWS_PATH}
      state={state}
    >
      <blockquote>
        <ReviewText {...review} />
      </blockquote>
      <ReasonFields
        reasons={REVIEW_REASONS}
        hint="Fica no histórico, e quem escreveu pode lê-la ao exportar os dados. Não copie o texto removido."
      />
    </ConfirmPage>
  );
}
