import { NotFoundException, Param } from '@nestjs/common';
import { LIST_NAMES } from '../../operations/lists/record-list.js';

function parseListName(text: string): string {
  if (LIST_NAMES.some((name) => name === text)) return text;
  throw new NotFoundException(`No list is named ${text}.`);
}

/** The `ListName` in the path parameter `list`. */
export const ListNameParam = () => Param('list', { transform: parseListName });
