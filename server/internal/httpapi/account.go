package httpapi

import (
	"context"

	"auxpopuli/server/internal/account"
	"auxpopuli/server/internal/protocol"
	"auxpopuli/server/internal/room"
)

func (h *handlers) GetAccount(ctx context.Context, _ protocol.GetAccountRequestObject) (protocol.GetAccountResponseObject, error) {
	return protocol.GetAccount200JSONResponse(h.convertAccount(getHost(ctx))), nil
}

func (h *handlers) UpdateAccount(ctx context.Context, request protocol.UpdateAccountRequestObject) (protocol.UpdateAccountResponseObject, error) {
	updated, err := h.Accounts.SetMusicLinked(ctx, getHost(ctx).ID, request.Body.MusicLinked)
	if err != nil {
		return nil, err
	}
	return protocol.UpdateAccount200JSONResponse(h.convertAccount(updated)), nil
}

func (h *handlers) DeleteAccount(ctx context.Context, _ protocol.DeleteAccountRequestObject) (protocol.DeleteAccountResponseObject, error) {
	hostID := getHost(ctx).ID
	// The foreign key alone would erase the room's rows but leave its sockets and files.
	if err := h.Hub.EndHostRoom(ctx, hostID); err != nil {
		return nil, err
	}
	if err := h.Accounts.DeleteAccount(ctx, hostID); err != nil {
		return nil, err
	}
	return protocol.DeleteAccount204Response{}, nil
}

func (h *handlers) SubmitReceipt(ctx context.Context, request protocol.SubmitReceiptRequestObject) (protocol.SubmitReceiptResponseObject, error) {
	updated, err := h.Accounts.SubmitReceipt(ctx, getHost(ctx).ID, request.Body.Receipt)
	if err != nil {
		return nil, err
	}
	return protocol.SubmitReceipt200JSONResponse(h.convertAccount(updated)), nil
}

func (h *handlers) convertAccount(host account.Account) protocol.HostAccount {
	isPassActive := host.IsPassActive(h.Clock.Now())
	return protocol.HostAccount{
		ID:            host.ID,
		CreatedAt:     host.CreatedAt,
		MusicLinked:   host.MusicLinked,
		PassActive:    isPassActive,
		PassExpiresAt: host.PassExpiresAt,
		RoomCap:       room.GetCap(isPassActive),
	}
}
