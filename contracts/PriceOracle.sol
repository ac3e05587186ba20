// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.30;

import {IERC20Metadata} from "@openzeppelin/contracts/token/ERC20/extensions/IERC20Metadata.sol";
import {Math} from "@openzeppelin/contracts/utils/math/Math.sol";

import {Tokens} from "./Tokens.sol";

interface AggregatorV3 {
    function decimals() external view returns (uint8);

    function latestRoundData()
        external
        view
        returns (uint80 roundId, int256 answer, uint256 startedAt, uint256 updatedAt, uint80 answeredInRound);
}

/// Values tokens in cash. Its feeds are fixed at deployment, before any account exists, so nobody
/// can add or replace the feed of a token that a user lists for auto-sell.
contract PriceOracle {
    struct Listing {
        address token;
        AggregatorV3 feed;
    }

    struct Source {
        AggregatorV3 feed;
        /// The token's decimals plus the feed's.
        uint8 decimals;
    }

    /// The slowest feeds update once a day.
    uint256 private constant MAX_PRICE_AGE = 25 hours;
    uint8 private constant NATIVE_DECIMALS = 18;

    uint256 private immutable cashUnit;
    mapping(address token => Source) public sources;

    error NoFreshPrice();

    constructor(address cashToken, Listing[] memory listings) {
        cashUnit = 10 ** IERC20Metadata(cashToken).decimals();
        for (uint256 index = 0; index < listings.length; index++) {
            Listing memory listing = listings[index];
            uint8 tokenDecimals =
                listing.token == Tokens.NATIVE ? NATIVE_DECIMALS : IERC20Metadata(listing.token).decimals();
            sources[listing.token] = Source(listing.feed, tokenDecimals + listing.feed.decimals());
        }
    }

    /// Rounds up, so that splitting a sale into small parts never lowers its value.
    function getCashValue(address token, uint256 amount) external view returns (uint256) {
        Source memory source = sources[token];
        require(address(source.feed) != address(0), NoFreshPrice());
        (, int256 price,, uint256 updatedAt,) = source.feed.latestRoundData();
        require(price > 0 && block.timestamp <= updatedAt + MAX_PRICE_AGE, NoFreshPrice());
        return Math.mulDiv(amount, uint256(price) * cashUnit, 10 ** source.decimals, Math.Rounding.Ceil);
    }
}
