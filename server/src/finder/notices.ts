/** The pages that show no tag. */
import { failureComplaint } from '@qr-tag/finder/complaints';
import type { Content } from '@qr-tag/finder/document';
import type { Html } from '@qr-tag/finder/html';
import type { ServedWords } from '@qr-tag/finder/languages';
import type { Complaint } from '@qr-tag/finder/scene';
import { homeScreen, noTagScreen, setbackScreen } from '@qr-tag/finder/templates/notices';
import type { CodeEntry, NoTagReason } from '@qr-tag/finder/templates/notices';
import type { FastifyRequest } from 'fastify';
import type { Refusal } from '../errors';
import { postedFields } from './forms';
import { chosenLanguage } from './negotiation';
import type { Draw } from './sending';

export function noticeContent(words: ServedWords, screen: Html): Content {
  return { kind: 'notice', title: words.title, screen };
}

function codeEntry(request: FastifyRequest, complaint?: Complaint): CodeEntry {
  const { code = '' } = request.query as Record<string, unknown>;
  return { typed: String(code), complaint, chosenLanguage: chosenLanguage(request) };
}

export function noTagPage(reason: NoTagReason): Draw {
  return (words, request) => {
    const screen = noTagScreen(words, reason, codeEntry(request));
    return { kind: 'codeForm', title: words.title, screen };
  };
}

function codeComplaint(words: ServedWords, { problem }: Refusal): Complaint {
  const { codeInvalid } = words.served;
  if (problem.code === 'bad_input') return { text: codeInvalid };
  if (problem.code === 'not_found') return { text: `${words.inactive} ${codeInvalid}` };
  return failureComplaint(words, problem, 'tooManyCodes');
}

export function codeFormPage(refused?: Refusal): Draw {
  return (words, request) => {
    const entry = codeEntry(request, refused && codeComplaint(words, refused));
    return { kind: 'codeForm', title: words.title, screen: homeScreen(words, entry) };
  };
}

/** "Retry" repeats the request, with the form that it carried. */
export function refusalPage({ problem }: Refusal): Draw {
  if (problem.code === 'not_found') return noTagPage('inactive');
  return (words, request) => {
    const complaint =
      problem.code === 'forbidden'
        ? { text: words.served.needsCookies }
        : failureComplaint(words, problem, 'tooManyCodes');
    // A browser reads an address that begins with two slashes as another site's.
    const retryPath = request.url.replace(/^[/\\]*/, '/');
    const posted = request.body ? postedFields(request) : null;
    return noticeContent(words, setbackScreen(words, { complaint, retryPath, posted }));
  };
}
