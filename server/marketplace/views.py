from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param
from rest_framework.views import APIView

from accounts.errors import DuplicateRegistrationError
from accounts.selectors import serialize_business
from accounts.serializers import BusinessSerializer
from config.api.error_handlers import serialize_error
from config.api.errors import InvalidFieldsError, NotFoundError, document_errors
from config.api.validation import validate_data
from marketplace import serializers
from marketplace.authentication import MarketplaceKeyAuthentication
from marketplace.selectors import get_listing, get_listing_page
from marketplace.services import update_business
from stock.errors import NotListedError, NotSoldError, PriceChangedError, UnknownItemsError
from stock.services.item_views import ViewCount, store_item_views
from stock.services.sales import record_return, record_sale


class MarketplaceView(APIView):
    authentication_classes = [MarketplaceKeyAuthentication]
    permission_classes = [IsAuthenticated]


class ListingsView(MarketplaceView):
    @extend_schema(
        operation_id="listListings",
        parameters=[serializers.ListingQuerySerializer],
        responses=serializers.ListingPageSerializer,
    )
    @document_errors(InvalidFieldsError)
    def get(self, request: Request) -> Response:
        """Read one page of the shopper feed, latest `listedAt` first."""
        query = validate_data(serializers.ListingQuerySerializer, request.query_params)
        page = get_listing_page(
            query.get("category"), query.get("after"), get_blob_url_prefix(request)
        )
        next_url = None
        if page.next_position:
            after = serializers.FeedPositionField().to_representation(page.next_position)
            next_url = replace_query_param(request.build_absolute_uri(), "after", after)
        return Response({"results": page.listings, "next": next_url})


class ListingView(MarketplaceView):
    @extend_schema(operation_id="getListing", responses=serializers.ListingSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        """Read one listing, if shoppers can see it."""
        listing = get_listing(id, get_blob_url_prefix(request))
        if listing is None:
            raise NotFoundError
        return Response(listing)


class SaleView(MarketplaceView):
    @extend_schema(
        operation_id="recordSale",
        request=serializers.SaleSerializer,
        responses=serializers.ItemStatusSerializer,
    )
    @document_errors(NotListedError, PriceChangedError)
    def post(self, request: Request, id: UUID) -> Response:
        """Sell an item. Confirm the order to the shopper only after a 200."""
        item = record_sale(id, **validate_data(serializers.SaleSerializer, request.data))
        return Response({"status": item.status})


class ReturnView(MarketplaceView):
    @extend_schema(
        operation_id="recordReturn",
        request=serializers.ReturnSerializer,
        responses=serializers.ItemStatusSerializer,
    )
    @document_errors(NotSoldError)
    def post(self, request: Request, id: UUID) -> Response:
        """Return an item that is sold under the order."""
        item = record_return(id, **validate_data(serializers.ReturnSerializer, request.data))
        return Response({"status": item.status})


class ItemViewsView(MarketplaceView):
    @extend_schema(
        operation_id="storeItemViews",
        request=serializers.ItemViewsBatchSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        """Store weekly view totals, all or none."""
        body = validate_data(serializers.ItemViewsBatchSerializer, request.data)
        view_counts = [ViewCount(**entry) for entry in body["itemViews"]]
        try:
            store_item_views(view_counts)
        except UnknownItemsError as error:
            return Response(serialize_unknown_items_error(error, view_counts), status=400)
        return Response(status=204)


class BusinessChangeView(MarketplaceView):
    @extend_schema(
        operation_id="updateBusiness",
        request=serializers.BusinessChangeSerializer,
        responses=BusinessSerializer,
    )
    @document_errors(DuplicateRegistrationError)
    def patch(self, request: Request, id: UUID) -> Response:
        """Change a business's status, its margin or both. Activation needs a margin."""
        changes = validate_data(serializers.BusinessChangeSerializer, request.data)
        return Response(serialize_business(update_business(id, **changes)))


def get_blob_url_prefix(request: Request) -> str:
    return request.build_absolute_uri("/blobs/")


def serialize_unknown_items_error(
    error: UnknownItemsError, view_counts: list[ViewCount]
) -> dict[str, Any]:
    """Name each unknown item twice: by id in `detail` and by index in `errors`."""
    errors_by_index = {
        str(index): {"itemId": ["does_not_exist"]}
        for index, view_count in enumerate(view_counts)
        if view_count.item_id in error.item_ids
    }
    return {
        **serialize_error(InvalidFieldsError(str(error))),
        "errors": {"itemViews": errors_by_index},
    }
