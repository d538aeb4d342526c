package httpapi

import (
	"context"

	"porchlight/server/api"
)

// ListGroups lists the caller's groups.
func (h *Handler) ListGroups(
	ctx context.Context, _ api.ListGroupsRequestObject,
) (api.ListGroupsResponseObject, error) {
	groups, err := h.Groups.List(ctx, getCaller(ctx))
	return api.ListGroups200JSONResponse{Groups: groups}, err
}

// GetGroup returns one group with its members.
func (h *Handler) GetGroup(
	ctx context.Context, request api.GetGroupRequestObject,
) (api.GetGroupResponseObject, error) {
	group, err := h.Groups.Get(ctx, getCaller(ctx), request.ID)
	return api.GetGroup200JSONResponse(group), err
}

// UpdateMembership changes the caller's read marker, wallpaper or mute.
func (h *Handler) UpdateMembership(
	ctx context.Context, request api.UpdateMembershipRequestObject,
) (api.UpdateMembershipResponseObject, error) {
	membership, err := h.Groups.UpdateMembership(ctx, getCaller(ctx), request.ID, *request.Body)
	return api.UpdateMembership200JSONResponse(membership), err
}

// LeaveGroup removes the caller from a group.
func (h *Handler) LeaveGroup(
	ctx context.Context, request api.LeaveGroupRequestObject,
) (api.LeaveGroupResponseObject, error) {
	return api.LeaveGroup204Response{}, h.Groups.Leave(ctx, getCaller(ctx), request.ID)
}

// ListAdminGroups lists all groups.
func (h *Handler) ListAdminGroups(
	ctx context.Context, _ api.ListAdminGroupsRequestObject,
) (api.ListAdminGroupsResponseObject, error) {
	groups, err := h.Groups.ListAll(ctx)
	return api.ListAdminGroups200JSONResponse{Groups: groups}, err
}

// CreateGroup creates a group.
func (h *Handler) CreateGroup(
	ctx context.Context, request api.CreateGroupRequestObject,
) (api.CreateGroupResponseObject, error) {
	group, err := h.Groups.Create(ctx, getCaller(ctx), *request.Body)
	return api.CreateGroup201JSONResponse(group), err
}

// UpdateGroup changes a group's name or rules.
func (h *Handler) UpdateGroup(
	ctx context.Context, request api.UpdateGroupRequestObject,
) (api.UpdateGroupResponseObject, error) {
	group, err := h.Groups.Update(ctx, getCaller(ctx), request.ID, *request.Body)
	return api.UpdateGroup200JSONResponse(group), err
}

// DeleteGroup deletes a group.
func (h *Handler) DeleteGroup(
	ctx context.Context, request api.DeleteGroupRequestObject,
) (api.DeleteGroupResponseObject, error) {
	return api.DeleteGroup204Response{}, h.Groups.Delete(ctx, getCaller(ctx), request.ID)
}

// PutGroupMember adds a member or changes their permissions.
func (h *Handler) PutGroupMember(
	ctx context.Context, request api.PutGroupMemberRequestObject,
) (api.PutGroupMemberResponseObject, error) {
	member, err := h.Groups.PutMember(ctx, getCaller(ctx), request.ID, request.UserID, *request.Body)
	return api.PutGroupMember200JSONResponse(member), err
}

// RemoveGroupMember removes a member.
func (h *Handler) RemoveGroupMember(
	ctx context.Context, request api.RemoveGroupMemberRequestObject,
) (api.RemoveGroupMemberResponseObject, error) {
	return api.RemoveGroupMember204Response{}, h.Groups.RemoveMember(ctx, getCaller(ctx), request.ID, request.UserID)
}
