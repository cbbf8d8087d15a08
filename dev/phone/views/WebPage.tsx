import type {SyntheticEvent} from 'react';
import type {WebPageProps} from '../../../app/services/views';

export function WebPage({
  url,
  title,
  onPageLoaded,
  onLoadFailed,
}: WebPageProps) {
  const handleLoad = ({currentTarget}: SyntheticEvent<HTMLIFrameElement>) => {
    // The browser's error page has another origin, so its document is null.
    const page = currentTarget.contentDocument;
    if (page) {
      onPageLoaded(page.URL);
    } else {
      onLoadFailed();
    }
  };
  return (
    <iframe className="web-page" src={url} title={title} onLoad={handleLoad} />
  );
}
