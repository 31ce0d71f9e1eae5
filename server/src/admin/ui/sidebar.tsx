import type { StaffMember } from '../../operations/staff/staff.queries.js';
import type { StaffRole } from '../../operations/staff/staff.tables.js';
import { ADMIN_PATH, getListPath } from '../http/paths.js';
import { usePage } from '../http/render-page.js';
import { Button, LinkButton } from './buttons.js';
import { Form } from './form.js';
import { Icon, type IconName } from './icon.js';

interface NavigationGroup {
  title?: string;
  links: { href: string; label: string; icon: IconName }[];
}

const NAVIGATION: Record<StaffRole, NavigationGroup[]> = {
  operator: [
    { links: [{ href: ADMIN_PATH, label: 'Início', icon: 'house' }] },
    {
      title: 'Catálogo',
      links: [
        { href: getListPath('products'), label: 'Produtos', icon: 'drop' },
        { href: getListPath('offers'), label: 'Ofertas', icon: 'tag' },
        { href: getListPath('stores'), label: 'Lojas', icon: 'storefront' },
      ],
    },
    {
      title: 'Pessoas',
      links: [
        { href: getListPath('professionals'), label: 'Profissionais', icon: 'stethoscope' },
        { href: '/admin/reviews', label: 'Avaliações', icon: 'star' },
        { href: '/admin/accounts', label: 'Contas do app', icon: 'user' },
      ],
    },
    {
      title: 'Painel',
      links: [
        { href: '/admin/team', label: 'Equipe e clínicas', icon: 'users-three' },
        { href: '/admin/history', label: 'Histórico', icon: 'clock-counter-clockwise' },
      ],
    },
  ],
  clinic: [
    {
      links: [
        { href: '/admin/codes/new', label: 'Novo código', icon: 'plus-circle' },
        { href: '/admin/codes', label: 'Códigos emitidos', icon: 'list-checks' },
      ],
    },
  ],
};

/** The link with the longest path that contains `path`. The home link matches only itself. */
function findCurrentHref(groups: NavigationGroup[], path: string): string | undefined {
  const hrefs = groups.flatMap(({ links }) => links.map(({ href }) => href));
  return hrefs
    .filter((href) => href === path || (href !== ADMIN_PATH && path.startsWith(`${href}/`)))
    .sort((left, right) => right.length - left.length)[0];
}

export function Sidebar({ member, section }: { member: StaffMember; section?: string }) {
  const { path } = usePage();
  const groups = member.temporaryPasswordExpiresAt === null ? NAVIGATION[member.role] : [];
  const currentHref = findCurrentHref(groups, section ?? path);
  return (
    <aside class="sidebar" aria-label="Menu">
      <a class="skip-link" href="#content">
        Pular para o conteúdo
      </a>
      <p class="brand">
        Viço <span class="eyebrow">{member.role === 'clinic' ? 'Clínicas' : 'Painel'}</span>
      </p>
      <nav aria-label="Seções">
        {groups.map(({ title, links }) => (
          <div>
            {title && <p class="eyebrow">{title}</p>}
            {links.map(({ href, label, icon }) => (
              <a href={href} aria-current={href === currentHref ? 'page' : undefined}>
                <Icon name={icon} isFilled={href === currentHref} />
                {label}
              </a>
            ))}
          </div>
        ))}
      </nav>
      <div class="sidebar-account">
        <strong>{member.name}</strong>
        <span class="muted">{member.clinicName ?? 'Operação do Viço'}</span>
        <div class="actions">
          <LinkButton href="/admin/password" variant="quiet" isSmall>
            Trocar senha
          </LinkButton>
          <Form action="/admin/sign-out" isInline>
            <Button variant="quiet" isSmall>
              Sair
            </Button>
          </Form>
        </div>
      </div>
    </aside>
  );
}
