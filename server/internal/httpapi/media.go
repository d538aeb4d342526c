package httpapi

import (
	"context"
	"mime"

	"porchlight/server/api"
)

// UploadMedia stores a photo, video or PDF.
func (h *Handler) UploadMedia(ctx context.Context, _ api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	return uploadResponse{handler: h, request: getRequest(ctx), caller: getCaller(ctx)}, nil
}

// StreamMedia serves a file for viewing.
func (h *Handler) StreamMedia(ctx context.Context, request api.StreamMediaRequestObject) (api.StreamMediaResponseObject, error) {
	content, err := h.Media.OpenStream(ctx, getCaller(ctx), request.ID, request.Params.LeaseID)
	if err != nil {
		return nil, err
	}
	return fileResponse{request: getRequest(ctx), content: content, disposition: "inline"}, nil
}

// GetMediaThumbnail serves a thumbnail.
func (h *Handler) GetMediaThumbnail(
	ctx context.Context, request api.GetMediaThumbnailRequestObject,
) (api.GetMediaThumbnailResponseObject, error) {
	content, err := h.Media.OpenThumbnail(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return fileResponse{request: getRequest(ctx), content: content, disposition: "inline"}, nil
}

// DownloadMedia serves a file as an attachment.
func (h *Handler) DownloadMedia(ctx context.Context, request api.DownloadMediaRequestObject) (api.DownloadMediaResponseObject, error) {
	content, err := h.Media.OpenDownload(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	disposition := mime.FormatMediaType("attachment", map[string]string{"filename": content.FileName})
	return fileResponse{request: getRequest(ctx), content: content, disposition: disposition}, nil
}

// EndMediaLease ends the caller's view-once lease.
func (h *Handler) EndMediaLease(ctx context.Context, request api.EndMediaLeaseRequestObject) (api.EndMediaLeaseResponseObject, error) {
	return api.EndMediaLease204Response{}, h.Media.EndLease(ctx, getCaller(ctx), request.ID)
}
